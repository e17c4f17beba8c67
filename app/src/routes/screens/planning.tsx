export const planningScreens = <></>;
