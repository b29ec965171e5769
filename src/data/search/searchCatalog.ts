import type { IconName } from '../../components/Icon';
import { SearchIndex, type SearchEntry } from '../../domain/search/SearchIndex';
import type { ParameterlessRouteName } from '../../navigation/routes';
import { getAllSteps } from '../firstAid/FirstAidGuide';
import type { FirstAidGuideId } from '../firstAid/FirstAidGuideId';
import { FIRST_AID_GUIDES, GUIDE_CATEGORIES } from '../firstAid/firstAidGuides';
import type { Knot } from '../knots/Knot';
import { KNOTS } from '../knots/knots';
import { TOOLS, type Tool } from '../tools';
import { SECONDARY_TOOLS } from './secondaryTools';

type Destination =
  | { kind: 'tool'; route: ParameterlessRouteName; icon: IconName }
  | { kind: 'firstAid'; guideId: FirstAidGuideId }
  | { kind: 'knot'; knot: Knot };

export type CatalogEntry = SearchEntry & Destination & { summary: string };

function createToolEntry({
  name,
  keywords,
  summary,
  route,
  icon,
}: Tool): CatalogEntry {
  return {
    kind: 'tool',
    route,
    icon,
    title: name,
    keywords: keywords.split(', '),
    summary,
    text: summary,
  };
}

function createGuideEntry(guideId: FirstAidGuideId): CatalogEntry {
  const guide = FIRST_AID_GUIDES[guideId];
  const { title, keywords, summary, signs } = guide;
  const stepTitles = getAllSteps(guide).map((step) => step.title);
  return {
    kind: 'firstAid',
    guideId,
    title,
    keywords,
    summary,
    text: [summary, ...signs, ...stepTitles].join(' '),
  };
}

function createKnotEntry(knot: Knot): CatalogEntry {
  const { name, keywords, summary, uses } = knot;
  return {
    kind: 'knot',
    knot,
    title: name,
    keywords,
    summary,
    text: `${summary} ${uses}`,
  };
}

const CATALOG_INDEX = new SearchIndex([
  ...GUIDE_CATEGORIES.flatMap(({ guideIds }) => guideIds.map(createGuideEntry)),
  ...[...TOOLS, ...SECONDARY_TOOLS].map(createToolEntry),
  ...KNOTS.map(createKnotEntry),
]);

/** Searches tools, first aid guides and knots. Best match first. */
export function searchCatalog(query: string): CatalogEntry[] {
  return CATALOG_INDEX.findEntries(query);
}

export function searchFirstAid(query: string): FirstAidGuideId[] {
  return searchCatalog(query).flatMap((entry) =>
    entry.kind === 'firstAid' ? entry.guideId : [],
  );
}
