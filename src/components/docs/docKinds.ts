import PenTool from 'lucide-react-native/icons/pen-tool';
import Table from 'lucide-react-native/icons/table';

import type { IconComponent } from '@/components/ui/Icon';
import type { TintName } from '@/design/tints';
import type { DocKind } from '@/services/api/generated';

interface DocKindDetails {
  label: string;
  icon: IconComponent;
  tint: TintName;
  defaultTitle: string;
  routeName: 'WhiteboardEditor' | 'SheetEditor';
}

export const docKinds: Record<DocKind, DocKindDetails> = {
  whiteboard: {
    label: 'Whiteboard',
    icon: PenTool,
    tint: 'orange',
    defaultTitle: 'Untitled board',
    routeName: 'WhiteboardEditor',
  },
  sheet: {
    label: 'Sheet',
    icon: Table,
    tint: 'teal',
    defaultTitle: 'Untitled sheet',
    routeName: 'SheetEditor',
  },
};
