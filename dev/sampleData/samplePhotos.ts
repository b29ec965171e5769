import type { Subject } from '../../src/domain/identifier/Identification';
import type { FakeServices } from '../fakes/createFakeServices';
import type { ScriptedOutputs } from '../fakes/FakeModelRuntime';
import {
  DAISY_SVG,
  FLY_AGARIC_SVG,
  FOXGLOVE_SVG,
  SNAKE_SVG,
  toDataUri,
  UMBEL_SVG,
} from './sampleDrawings';

/** A drawing, with the probabilities that `FakeModelRuntime` returns for it. */
export interface SamplePhoto {
  svg: string;
  subject: Subject;
  outputs: ScriptedOutputs;
}

export const SAMPLE_PHOTOS = {
  foxglove: {
    svg: FOXGLOVE_SVG,
    subject: 'plant',
    outputs: {
      plant: [
        ['Digitalis purpurea (purple foxglove)', 0.922],
        ['Lamium maculatum (spotted deadnettle)', 0.031],
        ['Anacamptis morio (green-winged orchid)', 0.008],
      ],
    },
  },
  snake: {
    svg: SNAKE_SVG,
    subject: 'animal',
    outputs: {
      general: [
        ['Lampropeltis (King snake)', 0.384, 56],
        ['Hypsiglena torquata (Night snake)', 0.221, 60],
        ['Heterodon (Hognose snake)', 0.153, 54],
      ],
    },
  },
  fungus: {
    svg: FLY_AGARIC_SVG,
    subject: 'fungus',
    outputs: {
      general: [
        ['Fungi (Fungus, kind unknown)', 0.874, 992],
        ['background', 0.072, 999],
        ['Gastropoda (Snail)', 0.004, 113],
      ],
    },
  },
  wildCarrot: {
    svg: UMBEL_SVG,
    subject: 'plant',
    outputs: {
      plant: [
        ['Daucus carota (wild carrot)', 0.633],
        ['Conium maculatum (poison hemlock)', 0.141],
        ['Cicuta maculata (water hemlock)', 0.051],
      ],
    },
  },
  daisy: {
    svg: DAISY_SVG,
    subject: 'plant',
    outputs: {
      plant: [
        ['Leucanthemum vulgare (oxeye daisy)', 0.883],
        ['Bellis perennis (lawn daisy)', 0.063],
        ['Erigeron annuus (annual fleabane)', 0.012],
      ],
    },
  },
} satisfies Record<string, SamplePhoto>;

/** The camera and the picker return the drawing, so no real photo gets a scripted result. */
export function setUpSamplePhoto(
  services: FakeServices,
  { svg, outputs }: SamplePhoto,
): void {
  services.models.scriptedOutputs = outputs;
  services.photoPicker.nextPhotoPath = toDataUri(svg);
  services.CameraView.hardware.photoPath = toDataUri(svg);
}
