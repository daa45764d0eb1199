// Defined in vite.config.mts.
declare const API_URL: string;
declare const DEV_CONSOLE_URL: string;
