import config from "../app.config";

test("the motion framework that expo-location links has the purpose text that the App Store demands", () => {
    const [, options] = config.plugins.find(([name]) => name === "expo-location");
    expect(options.motionUsagePermission).toEqual(expect.stringMatching(/movimento/));
});
