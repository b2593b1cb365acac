import { groupItems } from '../../../src/domain/collections';
import { uploadPhoto } from '../../../src/services/api/endpoints/photos.api';
import type { Photo } from '../../../src/types';
import { drawScene, type SceneName } from '../images/scenes';
import type { StaffKey } from '../staff';
import type { Editor, Timeline } from '../Timeline';

type PhotoOwner = Pick<Photo, 'owner_type' | 'owner_id'> & {
  checklist_item_id?: string;
};

interface Upload {
  author: StaffKey;
  photo: PhotoOwner & { id: string };
  sceneName: SceneName;
}

/** Queues photo rows on the timeline, and uploads their images after it is flushed. */
export class PhotoQueue {
  private readonly uploads: Upload[] = [];

  constructor(private readonly timeline: Timeline) {}

  addPhoto(editor: Editor, owner: PhotoOwner, sceneName: SceneName): void {
    const id = editor.insertRow('photos', { ...owner, taken_at: editor.at });
    this.uploads.push({
      author: editor.author,
      photo: { ...owner, id },
      sceneName,
    });
  }

  async uploadImages(): Promise<void> {
    for (const [sceneName, uploads] of groupItems(
      this.uploads,
      upload => upload.sceneName,
    )) {
      const file = new File(
        [new Uint8Array(drawScene(sceneName))],
        `${sceneName}.png`,
        { type: 'image/png' },
      );
      await Promise.all(
        uploads.map(({ author, photo }) =>
          uploadPhoto(this.timeline.users[author].api, photo, file),
        ),
      );
    }
  }
}
