export const AssistantControls = () => null;
