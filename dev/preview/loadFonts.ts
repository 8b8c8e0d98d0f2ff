const fontUrls = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each font under its file name, which is also its family name on a phone. */
export async function loadFonts(): Promise<void> {
  await Promise.all(
    Object.entries(fontUrls).map(async ([fontPath, url]) => {
      const family = fontPath.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url(${url})`).load());
    }),
  );
}
