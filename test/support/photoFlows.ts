import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderVehicleHome } from './appFlows';
import { fillFields, pressButton, pressControl } from './userActions';

/** Renders the app with a new service whose required fields are filled. */
export async function renderServiceForm() {
  const app = await renderVehicleHome();
  await pressButton('Service');
  await pressControl('checkbox', 'Oil');
  await fillFields({ Title: 'Oil and filter', Odometer: '42100' });
  return app;
}

/** Writes an image to the cache, as a picker does. */
export function createPickedImage({ fileStore, generateId }, content = 'receipt') {
  const uri = fileStore.getUri('ImagePicker', `${generateId()}.heic`);
  fileStore.files.set(uri, Buffer.from(content));
  return { uri, width: 4032, height: 3024 };
}

/** Picks one image from the library for each item of `contents`. */
export async function addPhotos(adapters, contents = ['receipt']) {
  const images = contents.map((content) => createPickedImage(adapters, content));
  adapters.photoPicker.pickPhotos.mockResolvedValueOnce({ status: 'picked', images });
  await pressButton('Add photo from library');
}

/** Returns the content of every file, in private storage and in the cache. */
export function getFileContents({ fileStore }) {
  return [...fileStore.files.values()].map((bytes) => Buffer.from(bytes).toString());
}

export function getDisplayedImageContents({ fileStore }) {
  const uris = screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
  return uris.map((uri) => Buffer.from(fileStore.files.get(uri)).toString());
}
