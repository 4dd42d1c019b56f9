/** Stroked SVG paths on a 24 by 24 grid, for the wallpaper and the illustrations. */
export const glyphPaths = {
  archive: 'M3 4h18v5H3zM5 9v11h14V9M10 13h4',
  at: 'M16 12a4 4 0 1 0-8 0a4 4 0 1 0 8 0M16 8v5a2.5 2.5 0 0 0 5 0v-1a9 9 0 1 0-3.6 7.2',
  bookmark: 'M6 3.5h12V21l-6-4.5L6 21z',
  bubble: 'M7 4h10a4 4 0 0 1 4 4v5a4 4 0 0 1-4 4H9l-6 4V8a4 4 0 0 1 4-4z',
  calendar: 'M4 5h16v16H4zM4 10h16M8 3v4M16 3v4',
  check: 'M5 12.5l4.5 4.5L19 7',
  clock: 'M21 12a9 9 0 1 0-18 0a9 9 0 1 0 18 0M12 7v5l3.5 2',
  cup: 'M4 9h13v8a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4zM17 10h1a3 3 0 0 1 0 6h-1M8 3v3M13 3v3',
  file: 'M5 3h9l5 5v13H5zM14 3v5h5M9 13h6M9 17h6',
  flag: 'M5 22V4c5-3 9 3 15 0v11c-6 3-10-3-15 0',
  globe: 'M21 12a9 9 0 1 0-18 0a9 9 0 1 0 18 0H3M12 3c-5 5-5 13 0 18c5-5 5-13 0-18',
  image: 'M3 4h18v16H3zM3 17l6-6 8 9M16 9h.1',
  microphone: 'M9 5a3 3 0 0 1 6 0v6a3 3 0 0 1-6 0zM5 11a7 7 0 0 0 14 0M12 18v4',
  paperclip: 'M17 7v10a5 5 0 0 1-10 0V5.5a3.25 3.25 0 0 1 6.5 0V16a1.5 1.5 0 0 1-3 0V8',
  pencil: 'M3 21l1.5-5.5L17 3l4 4L8.5 19.5zM14.5 5.5l4 4',
  person: 'M16 8a4 4 0 1 0-8 0a4 4 0 1 0 8 0M5 21a7 6 0 0 1 14 0',
  plus: 'M12 5v14M5 12h14',
  search: 'M18 11a7 7 0 1 0-14 0a7 7 0 1 0 14 0M16 16l5 5',
  star: 'M12 2.5l2.9 6.1 6.6.9-4.8 4.6 1.2 6.6-5.9-3.2-5.9 3.2 1.2-6.6L2.5 9.5l6.6-.9z',
} as const;

export type GlyphName = keyof typeof glyphPaths;
