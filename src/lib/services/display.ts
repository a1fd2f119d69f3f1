export interface FontLoader {
  /** Resolves when text can be drawn in `fontFamily`. */
  loadFont(fontFamily: string): Promise<void>;
  /** Loads only the letters "Aa" of `fontFamily`, and resolves to the family that has them. */
  loadSampleFont(fontFamily: string): Promise<string>;
}

export interface SplashScreen {
  hide(): Promise<void>;
}
