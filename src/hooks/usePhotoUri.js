import { DRAFT_DIRECTORY_NAME } from '../store/photoActions';
import { useAppStore, useServices } from './useAppStore';

export function usePhotoUri(photo) {
  const { photoFiles } = useServices();
  const generation = useAppStore((state) => state.repository?.generation);
  return photoFiles.getFileUri(photo.isDraft ? DRAFT_DIRECTORY_NAME : generation, photo.fileName);
}
