export { TemplateEditorScreen as default } from '@/screens/templates/TemplateEditorScreen';
