/** Only a browser runs the app twice on one storage. */
export function followOtherTabs(): void {}
