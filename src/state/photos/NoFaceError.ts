/** The face check on the phone found no face, so the photo was not uploaded. */
export class NoFaceError extends Error {
  override readonly name = 'NoFaceError';

  constructor() {
    super('the face detector found no face in the photo');
  }
}
