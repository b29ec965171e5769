import { SaxesParser } from 'saxes';
import { TimeSlicer } from '../../utils/TimeSlicer';
import type { GpxDocument } from './GpxDocument';
import { GpxDocumentBuilder } from './GpxDocumentBuilder';
import { GpxParseError } from './GpxParseError';

export { GpxParseError };

/** A few milliseconds of parsing on an engine without a JIT compiler. */
const CHUNK_LENGTH = 8192;
const TAIL_LENGTH = 64;
const ROOT_END_PATTERN = /<\/([\w.-]+:)?gpx\s*>\s*$/;
/** UTF-16 that was decoded as UTF-8: an optional byte order mark, then NUL beside each character. */
const UTF16_START_PATTERN = /^\uFFFD{0,2}\0?<\0[^\0]\0/;

interface ParseOptions {
  /** Aborting it makes the promise reject. */
  signal?: AbortSignal;
  onProgress?(parsedLength: number): void;
  timeSlicer?: TimeSlicer;
}

function createParser(builder: GpxDocumentBuilder): SaxesParser {
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) =>
    builder.openElement(name, attributes, parser.line),
  );
  parser.on('text', (text) => builder.addText(text));
  parser.on('cdata', (text) => builder.addText(text));
  parser.on('closetag', () => builder.closeElement());
  // After a stray "&", saxes reads on to the next ";", so its own line can be far off.
  parser.on('error', ({ message }) => {
    const reason = builder.hasRoot ? 'malformed' : 'notGpx';
    throw new GpxParseError(reason, builder.line, message);
  });
  return parser;
}

/**
 * Parses GPX 1.0 or 1.1, whole or in pieces, without blocking the JS thread.
 * Rejects with a `GpxParseError` rather than return part of a file.
 */
export async function parseGpx(
  xml: string | AsyncIterable<string>,
  { signal, onProgress, timeSlicer = new TimeSlicer() }: ParseOptions = {},
): Promise<GpxDocument> {
  const builder = new GpxDocumentBuilder();
  const parser = createParser(builder);
  let parsedLength = 0;
  let tail = '';

  for await (const inputChunk of typeof xml === 'string' ? [xml] : xml) {
    // XML forbids whitespace before the declaration, but web servers add it.
    const text = parsedLength === 0 ? inputChunk.trimStart() : inputChunk;
    if (parsedLength === 0 && UTF16_START_PATTERN.test(text)) {
      throw new GpxParseError('utf16');
    }
    for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
      if (signal?.aborted) {
        throw new Error(`signal was aborted after ${parsedLength} characters`);
      }
      const chunk = text.slice(start, start + CHUNK_LENGTH);
      parser.write(chunk);
      parsedLength += chunk.length;
      onProgress?.(parsedLength);
      await timeSlicer.yieldIfDue();
    }
    tail = (tail + text.slice(-TAIL_LENGTH)).slice(-TAIL_LENGTH);
  }

  if (parsedLength === 0) {
    throw new GpxParseError('emptyFile');
  }
  parser.on('error', ({ message }) => {
    const reason = ROOT_END_PATTERN.test(tail) ? 'malformed' : 'truncated';
    throw new GpxParseError(reason, builder.line, message);
  });
  parser.close();
  return builder.document;
}
