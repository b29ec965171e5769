export async function joinChunks(
  chunks: AsyncIterable<string> | Iterable<string>,
): Promise<string> {
  let text = '';
  for await (const chunk of chunks) {
    text += chunk;
  }
  return text;
}
