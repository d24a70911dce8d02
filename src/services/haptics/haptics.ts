export interface Haptics {
  pulse(): void;
}
