export { AnnouncementDetailScreen } from './AnnouncementDetailScreen';
export { AnnouncementEditorScreen } from './AnnouncementEditorScreen';
export { AnnouncementsScreen } from './AnnouncementsScreen';
