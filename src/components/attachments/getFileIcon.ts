import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';

import type { IconComponent } from '@/components/ui/Icon';

const iconsByMimePattern: [RegExp, IconComponent][] = [
  [/spreadsheet|excel|csv/, FileSpreadsheet],
  [/presentation|powerpoint/, Presentation],
  [/zip|compressed|x-tar/, FileArchive],
  [/^audio\//, FileMusic],
  [/^video\//, FilePlay],
  [/^text\/|pdf|word|document/, FileText],
];

export function getFileIcon(mime: string): IconComponent {
  return iconsByMimePattern.find(([pattern]) => pattern.test(mime))?.[1] ?? File;
}
