export interface Control {
  element: HTMLElement;
  /** Shows the current state. The panel calls it periodically. */
  refresh(): void;
}

export interface Binding<Value> {
  get(): Value;
  set(value: Value): unknown;
}

interface NumberRange {
  min: number;
  max: number;
}

let nextInputId = 0;

export function bindProperty<Target, Key extends keyof Target>(
  target: Target,
  key: Key,
): Binding<Target[Key]> {
  return {
    get: () => target[key],
    set: (value) => {
      target[key] = value;
    },
  };
}

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]> = {},
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}

function createRow(
  label: string,
  input: HTMLElement,
  refresh: () => void,
): Control {
  input.id = `control-${nextInputId++}`;
  const element = createElement('div', { className: 'row' });
  element.append(
    createElement('label', { textContent: label, htmlFor: input.id }),
    input,
  );
  return { element, refresh };
}

/** A refresh leaves the field alone while it is being edited. */
function createFieldRow(
  label: string,
  field: HTMLInputElement | HTMLSelectElement,
  getValue: () => string | number,
): Control {
  return createRow(label, field, () => {
    if (document.activeElement !== field) {
      field.value = String(getValue());
    }
  });
}

export function createSection(title: string, controls: Control[]): Control {
  const element = createElement('section', { ariaLabel: title });
  element.append(
    createElement('h2', { textContent: title }),
    ...controls.map((control) => control.element),
  );
  return {
    element,
    refresh: () => controls.forEach((control) => control.refresh()),
  };
}

export function createButton(
  label: string,
  onClick: () => unknown,
  isEnabled = () => true,
): Control {
  const element = createElement('button', {
    textContent: label,
    onclick: onClick,
  });
  return {
    element,
    refresh: () => {
      element.disabled = !isEnabled();
    },
  };
}

export function createCheckbox(
  label: string,
  binding: Binding<boolean>,
): Control {
  const input = createElement('input', { type: 'checkbox' });
  input.onchange = () => binding.set(input.checked);
  return createRow(label, input, () => {
    input.checked = binding.get();
  });
}

export function createNumberField(
  label: string,
  { min, max }: NumberRange,
  binding: Binding<number>,
  type: 'number' | 'range' = 'number',
): Control {
  const input = createElement('input', {
    type,
    min: String(min),
    max: String(max),
    step: type === 'range' ? '1' : 'any',
    required: true,
  });
  input.addEventListener(type === 'range' ? 'input' : 'change', () => {
    if (input.reportValidity()) {
      binding.set(input.valueAsNumber);
    }
  });
  return createFieldRow(label, input, binding.get);
}

export function createSelect<Value extends string | number>(
  label: string,
  values: readonly Value[],
  binding: Binding<Value>,
): Control {
  const select = createElement('select');
  select.append(...values.map((value) => new Option(String(value))));
  select.onchange = () => binding.set(values[select.selectedIndex] as Value);
  return createFieldRow(label, select, binding.get);
}

export function createReadout(
  label: string,
  getText: () => string | null | undefined,
): Control {
  const output = createElement('output', { ariaLive: 'off' });
  return createRow(label, output, () => {
    const text = getText() || 'none';
    // An assignment clears the user's text selection.
    if (output.value !== text) {
      output.value = text;
    }
  });
}
