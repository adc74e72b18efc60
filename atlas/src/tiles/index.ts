// The renderer has its own entry, tiles/render, because it loads the canvas library and a 10 MB font.
export * from './bundlePlans';

/** Part of every tile's address, which caches keep for good. Raise it whenever tiles come out differently. */
export const TILE_STYLE_VERSION = 2;
