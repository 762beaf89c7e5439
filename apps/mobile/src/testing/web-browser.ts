/** Stands in for expo-web-browser. */
export const openBrowserAsync = jest.fn(async () => ({ type: "opened" }));
export const dismissBrowser = jest.fn(async () => ({ type: "dismiss" }));
