import { memo, type ReactElement } from 'react';
import type { ModalRoute } from '@src/hooks/routes';
import { BudgetSearchPage } from '@src/screens/budget/BudgetSearchPage';
import { HouseholdSheet } from '@src/screens/counter/HouseholdSheet';
import { AboutPage } from '@src/screens/more/AboutPage';
import { GlossaryPage } from '@src/screens/more/GlossaryPage';
import { MethodPage } from '@src/screens/more/MethodPage';
import { PreferencesPage } from '@src/screens/more/PreferencesPage';
import { SourcesPage } from '@src/screens/more/SourcesPage';
import { TermSheet } from '@src/screens/more/TermSheet';
import { WidgetGuidePage } from '@src/screens/more/WidgetGuidePage';
import { AlertSheet } from '@src/screens/rates/AlertSheet';
import { ChartTablePage } from '@src/screens/table/ChartTablePage';
import { TutorialPage } from '@src/screens/tutorial/TutorialPage';

export const ModalScreen = memo(
  ({ route }: { route: ModalRoute }): ReactElement => {
    switch (route.name) {
      case 'about':
        return <AboutPage />;
      case 'alert':
        return <AlertSheet />;
      case 'budgetSearch':
        return <BudgetSearchPage onSelect={route.onSelect} />;
      case 'chartTable':
        return <ChartTablePage table={route.table} />;
      case 'glossary':
        return <GlossaryPage />;
      case 'household':
        return <HouseholdSheet />;
      case 'method':
        return <MethodPage />;
      case 'preferences':
        return <PreferencesPage />;
      case 'sources':
        return <SourcesPage />;
      case 'term':
        return <TermSheet termId={route.termId} />;
      case 'tutorial':
        return <TutorialPage />;
      case 'widgetGuide':
        return <WidgetGuidePage />;
    }
  },
);
