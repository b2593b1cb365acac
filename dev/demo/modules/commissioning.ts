import { CURRENT_INSTALL_NAME, MOUNTED_PANEL_COUNT } from '../jobs';
import type { Editor, Timeline } from '../Timeline';
import { listKit, type ItemIds, type KitLine, type Sku } from './catalog';
import { getTask, type DemoProject } from './projects';

const SERIAL_PREFIXES: Partial<Record<Sku, string>> = {
  'PNL-440': 'PM44',
  'INV-8K-H': 'HY08',
  'INV-25K': 'TP25',
  'BAT-10': 'LF10',
};
const MAX_STRING_LENGTH = 14;
/** The open-circuit voltage of one module at the tested cell temperature. */
const MEASURED_MODULE_VOC = 38.2;

function recordSerials(
  editor: Editor,
  project: DemoProject,
  kit: KitLine[],
  itemIds: ItemIds,
): void {
  const batchNumber = 7000 + project.startDay;
  for (const [sku, qty] of kit.filter(line => line[0] in SERIAL_PREFIXES)) {
    for (let index = 1; index <= qty; index++) {
      editor.insertRow('equipment', {
        project_id: project.id,
        item_id: itemIds[sku],
        serial_number: `${SERIAL_PREFIXES[sku]}-${batchNumber}${100 + index}`,
      });
    }
  }
}

function recordStringTests(
  editor: Editor,
  { id, panelCount }: DemoProject,
): void {
  const stringCount = Math.ceil(panelCount / MAX_STRING_LENGTH);
  for (let index = 0; index < stringCount; index++) {
    const moduleCount = Math.floor((panelCount + index) / stringCount);
    editor.insertRow('string_tests', {
      project_id: id,
      label: `String ${index + 1}`,
      module_count: moduleCount,
      module_voc: '39.4',
      module_isc: '13.9',
      temperature_coefficient: '-0.25',
      cell_temperature: '35',
      irradiance: '820',
      measured_voc: (moduleCount * MEASURED_MODULE_VOC + index).toFixed(1),
      measured_isc: '11.3',
      insulation_megohms: String(240 + index * 15),
    });
  }
}

export async function seedCommissioning(
  timeline: Timeline,
  projects: DemoProject[],
  itemIds: ItemIds,
): Promise<void> {
  for (const project of projects) {
    const { isDone, members, day } = getTask(project, 'Electrical tests');
    if (isDone) {
      const editor = timeline.editAs(members[0], day, '16:30');
      recordSerials(editor, project, listKit(project), itemIds);
      recordStringTests(editor, project);
    } else if (project.name === CURRENT_INSTALL_NAME) {
      recordSerials(
        timeline.editAs(members[0], 0, '09:20'),
        project,
        [['PNL-440', MOUNTED_PANEL_COUNT]],
        itemIds,
      );
    }
  }
  await timeline.flush();
}
