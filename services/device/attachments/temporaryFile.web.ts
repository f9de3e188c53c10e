export async function readTemporaryFile(objectUrl: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(objectUrl);
  return new Uint8Array(await response.arrayBuffer());
}

export function deleteTemporaryFile(objectUrl: string): void {
  URL.revokeObjectURL(objectUrl);
}
