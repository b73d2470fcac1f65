import { loadFaceModels } from './face/faceModels';
import { measurePhoto } from './measurePhoto';

// Piscina sends a thread no task until this promise resolves.
export default loadFaceModels().then((models) => (file: Uint8Array) => measurePhoto(models, file));
