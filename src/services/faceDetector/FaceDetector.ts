export interface FaceDetector {
  /** Runs on the phone; the photo at `photoUri` is not sent anywhere. */
  containsFace: (photoUri: string) => Promise<boolean>;
}
