import type { Messages, ServerSection } from "@boat-rental/translations";

declare module "i18next" {
    interface CustomTypeOptions {
        resources: { translation: Omit<Messages, ServerSection> };
    }
}
