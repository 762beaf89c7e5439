import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const APP_ID = process.env.APP_ID ?? "br.com.abordo.app";
const DEEP_SEA = "#08304F";
const LETTERING = "@expo-google-fonts/barlow-semi-condensed/600SemiBold/BarlowSemiCondensed_600SemiBold.ttf";
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;

const config: ExpoConfig = {
    name: "A Bordo",
    slug: "a-bordo",
    version,
    scheme: "abordo",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
        bundleIdentifier: APP_ID,
        config: { usesNonExemptEncryption: false },
        infoPlist: { CFBundleDevelopmentRegion: "pt-BR" },
    },
    android: {
        package: APP_ID,
        adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: DEEP_SEA },
        // The session token stays out of cloud backups.
        allowBackup: false,
        blockedPermissions: [
            "android.permission.ACCESS_FINE_LOCATION",
            "android.permission.SYSTEM_ALERT_WINDOW",
            "android.permission.VIBRATE",
        ],
    },
    web: { output: "single", lang: "pt-BR", favicon: "./assets/favicon.png", themeColor: DEEP_SEA },
    experiments: { baseUrl: "/app" },
    extra: { hasMapsKey: mapsKey !== undefined },
    plugins: [
        ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 200, backgroundColor: DEEP_SEA }],
        ["expo-font", { fonts: [LETTERING] }],
        ["expo-localization", { supportedLocales: ["pt-BR", "en"] }],
        [
            "expo-location",
            {
                locationWhenInUsePermission: "Usamos sua localização para mostrar os barcos da cidade mais próxima.",
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                // The module links Apple's motion framework, and the App Store refuses that without a purpose text.
                motionUsagePermission: "O A Bordo não lê nem guarda seus dados de movimento.",
            },
        ],
        [
            "expo-image-picker",
            {
                photosPermission: "Usamos as fotos que você escolher no anúncio e nos documentos do seu barco.",
                cameraPermission: "Usamos a câmera para fotografar o seu barco e os documentos dele.",
                microphonePermission: false,
            },
        ],
        ["react-native-maps", { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey }],
        "expo-web-browser",
    ],
};

export default config;
