import type { Messages } from "@boat-rental/translations";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: Messages };
    }
}
