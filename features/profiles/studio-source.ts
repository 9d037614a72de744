import { newDocumentId } from '@/services/documents';
import { callServer } from '@/services/server-calls';
import type { Edit } from '@/utils/edits';

import { fullPhotoFor } from './photo-source';
import type { StudioForm } from './studio.collection';
import { saveStudioCall } from './studio.logic';

export const saveStudio = (edit: Edit<StudioForm>) =>
  callServer(saveStudioCall, { edit, photo: fullPhotoFor(edit.edited.logoUrl) });

export const newSiteId = () => newDocumentId();
