export const searchScreens = <></>;
