function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Asks the developer what a stand-in answers. Resolves to a choice's `outcome`, or to cancel. */
export function chooseOutcome({ title, message, choices }) {
  const form = createElement('form', { method: 'dialog', style: 'display: grid; gap: 8px' }, [
    createElement('strong', {}, [title]),
    message,
    ...choices.map(({ outcome, label }) =>
      createElement('button', { value: outcome, style: 'padding: 12px; font: inherit' }, [label]),
    ),
  ]);
  const style = 'max-width: 240px; border: 0; border-radius: 16px; font: 16px system-ui';
  const dialog = createElement('dialog', { ariaLabel: title, style }, [form]);
  document.body.append(dialog);
  dialog.showModal();

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || 'cancel');
    });
  });
}
