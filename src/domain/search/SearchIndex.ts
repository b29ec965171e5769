import MiniSearch from 'minisearch';
import { getElement } from '../../utils/arrays';

export interface SearchEntry {
  title: string;
  /** Words and phrases that a user would type. */
  keywords: readonly string[];
  text: string;
}

/** "Not", "no" and "out" are absent, because they change a medical meaning. */
const STOP_WORDS = new Set(
  'a an and are at by do for got has have he her his how i im is it me my of on or our she someone the their they to we what with'.split(
    ' ',
  ),
);

const NEGATION_PATTERN = /\b(isnt|arent|doesnt)\b/g;

/** A match this far below the best one is a coincidence of spelling. */
const MIN_RELATIVE_SCORE = 0.04;

function splitWords(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(/['’]/g, '')
      .replace(NEGATION_PATTERN, 'not')
      .match(/[a-z0-9]+/g) ?? [];
  const significantWords = words.filter((word) => !STOP_WORDS.has(word));
  // A lone stop word may be the start of another word, as "she" is of "sheet".
  return significantWords.length > 0 ? significantWords : words;
}

/**
 * Returns the words of each line, and the line as one word. That term ranks a
 * whole phrase first, and matches "frost bite" with "frostbite".
 */
function splitPhrases(text: string): string[] {
  return text.split('\n').flatMap((phrase) => {
    const words = splitWords(phrase);
    return words.length > 1 ? [...words, words.join('')] : words;
  });
}

/** Two edits would turn a shorter word into another: "bleading" into "heading". */
function getMaxEditDistance(term: string): number {
  if (term.length >= 9) {
    return 2;
  }
  return term.length >= 4 ? 1 : 0;
}

export class SearchIndex<Entry extends SearchEntry> {
  private readonly index: MiniSearch = new MiniSearch({
    fields: ['title', 'keywords', 'text'],
    tokenize: (text, field) =>
      field === 'text' ? splitWords(text) : splitPhrases(text),
    searchOptions: {
      boost: { title: 5, keywords: 5 },
      prefix: true,
      fuzzy: (term) =>
        this.isKnownShortWord(term) ? 0 : getMaxEditDistance(term),
    },
  });

  constructor(private readonly entries: readonly Entry[]) {
    this.index.addAll(
      entries.map(({ title, keywords, text }, id) => ({
        id,
        title,
        keywords: keywords.join('\n'),
        text,
      })),
    );
  }

  /** Best match first. */
  findEntries(query: string): Entry[] {
    const results = this.index.search(query);
    const minScore = (results[0]?.score ?? 0) * MIN_RELATIVE_SCORE;
    return results
      .filter(({ score }) => score >= minScore)
      .map(({ id }) => getElement(this.entries, id));
  }

  /** One edit turns a short word into another that is spelled correctly: "cold" into "cord". */
  private isKnownShortWord(term: string): boolean {
    return (
      term.length === 4 &&
      this.index.search(term, { prefix: false, fuzzy: false }).length > 0
    );
  }
}
