export function getElement<Type extends HTMLElement>(
  selector: string,
  root: ParentNode = document,
): Type {
  const element = root.querySelector<Type>(selector);
  if (!element) {
    throw new Error(`No element matches selector "${selector}"`);
  }
  return element;
}

// `aria-disabled` keeps the keyboard focus on the button, which `disabled` would drop.
export function setBusy(button: HTMLElement, isPending: boolean): void {
  button.setAttribute('aria-disabled', String(isPending));
}

export function isBusy(button: HTMLElement): boolean {
  return button.getAttribute('aria-disabled') === 'true';
}
