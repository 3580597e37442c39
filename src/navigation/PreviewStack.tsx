import type { ReactNode } from 'react';
import { PreviewContext } from '../context/PreviewContext';
import { SandboxProvider } from '../context/SandboxProvider';
import { ConsumerStack } from './ConsumerStack';
import type { ScreenProps } from './stack';

export function PreviewStack({
  navigation,
}: ScreenProps<'Preview'>): ReactNode {
  return (
    <SandboxProvider>
      <PreviewContext value={{ closePreview: navigation.goBack }}>
        <ConsumerStack />
      </PreviewContext>
    </SandboxProvider>
  );
}
