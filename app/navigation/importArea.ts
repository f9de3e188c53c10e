import type { Areas } from './areaChunk';

export async function importArea<Name extends keyof Areas>(name: Name): Promise<Areas[Name]> {
  const { AREA_LOADERS } = await import('./areaChunk');
  return AREA_LOADERS[name]();
}
