/** Many desktop browsers have no share sheet, so the web app offers copying only. */
export const shareText: ((text: string) => Promise<unknown>) | null = null;
