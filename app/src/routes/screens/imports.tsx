export const importScreens = <></>;
