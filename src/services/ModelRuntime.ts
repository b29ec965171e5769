// Declared in `domain/`, whose `PhotoIdentifier` may not import a service.
export type { ModelRuntime } from '../domain/identifier/ImageModel';
