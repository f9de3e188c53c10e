import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';

export const EXPORT_ICONS = { share: Share, download: Download };
