export { AddPhotosCamera } from './components/AddPhotosCamera';
export { CameraFrame } from './components/CameraFrame';
export { PhotoGrid } from './components/PhotoGrid';
export { PhotoSection } from './components/PhotoSection';
export { PhotosField } from './components/PhotosField';
export { PhotoThumbnail } from './components/PhotoThumbnail';
export { useGridColumnCount } from './components/TileGrid';
export { useOwnerPhotos } from './hooks/useOwnerPhotos';
export { useSavePhotos } from './hooks/useSavePhotos';
export { photoRoutes } from './routes';
export {
  getProjectPhotoOwner,
  getTaskPhotoOwner,
  getTicketPhotoOwner,
} from './utils/photoOwners';
