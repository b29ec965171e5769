export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

export const X_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
export const Y_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
export const Z_AXIS: Vector3 = { x: 0, y: 0, z: 1 };

export function computeMagnitude({ x, y, z }: Vector3): number {
  'worklet';
  return Math.hypot(x, y, z);
}

export function computeDotProduct(first: Vector3, second: Vector3): number {
  'worklet';
  return first.x * second.x + first.y * second.y + first.z * second.z;
}
