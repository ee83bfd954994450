export const hasCamera = async (): Promise<boolean> => true;
