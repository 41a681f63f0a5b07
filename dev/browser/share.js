export const createBrowserShare = () => ({
  shareText: text => navigator.clipboard.writeText(text),
});
