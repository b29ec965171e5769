import { action, makeObservable, observable, observableRef } from 'mobx';
import type { MapController } from '../../components/map/MapController';
import {
  MAX_REGION_ZOOM,
  MIN_REGION_ZOOM,
  type RegionExtent,
} from '../../domain/map/regionRules';
import { computeBoxBounds, type PixelBox } from '../../domain/map/selectionBox';

/** The box on the screen and the zoom range. The map moves under the box. */
export class RegionSelection {
  box: PixelBox;
  minZoom = MIN_REGION_ZOOM;
  maxZoom = MAX_REGION_ZOOM;

  constructor(
    readonly controller: MapController,
    box: PixelBox,
  ) {
    this.box = box;
    makeObservable(this, {
      box: observableRef,
      minZoom: observable,
      maxZoom: observable,
      setBox: action,
      setMinZoom: action,
      setMaxZoom: action,
    });
  }

  get extent(): RegionExtent {
    return {
      bounds: computeBoxBounds(this.box, this.controller.camera),
      minZoom: this.minZoom,
      maxZoom: this.maxZoom,
    };
  }

  setBox(box: PixelBox): void {
    this.box = box;
  }

  setMinZoom(zoom: number): void {
    this.minZoom = zoom;
    this.maxZoom = Math.max(this.maxZoom, zoom);
  }

  setMaxZoom(zoom: number): void {
    this.maxZoom = zoom;
    this.minZoom = Math.min(this.minZoom, zoom);
  }
}
