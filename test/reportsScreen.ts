import { screen } from '@testing-library/react-native';
import { pressControl, renderCaregiverApp } from './renderApp';
import { addReportRoutes, REPORT_ITEM } from './reportFixtures';

export async function openReports({ rows = {}, ...responses } = {}) {
  const app = await renderCaregiverApp({ list_items: [REPORT_ITEM], ...rows });
  addReportRoutes(app.server, responses);
  await pressControl('tab', 'Reports');
  await screen.findByText(/^Updated/);
  return app;
}
