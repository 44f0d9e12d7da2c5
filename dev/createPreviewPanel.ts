export interface PreviewPanel {
  /** Shows what a phone would show outside the app. A click calls `onClick` and removes it. */
  showMessage(testId: string, text: string, onClick?: () => void): void;
}

/** The panel is a sibling of the body, which is the phone's screen. */
export function createPreviewPanel(label: string): PreviewPanel {
  const panel = document.createElement('aside');
  const labelElement = document.createElement('p');
  const messageList = document.createElement('div');
  messageList.id = 'preview-messages';
  panel.id = 'preview-panel';
  labelElement.textContent = label;
  panel.append(messageList, labelElement);
  document.documentElement.append(panel);

  return {
    showMessage(testId, text, onClick) {
      const message = document.createElement('button');
      message.dataset.testid = testId;
      message.textContent = text;
      message.onclick = () => {
        message.remove();
        onClick?.();
      };
      messageList.append(message);
    },
  };
}
