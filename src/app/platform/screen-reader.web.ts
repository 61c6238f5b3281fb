/** A browser does not tell, and its screen readers reach what has faded as they do anything else. */
export const useScreenReader = (): boolean => false;
