import { join } from "node:path";

export const DEV_FOLDER = join(__dirname, "..");
