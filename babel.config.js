module.exports = (api) => {
  api.cache(true);
  // zustand's middleware reads import.meta, which a classic script may not contain.
  return { presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]] };
};
