import type { ErrorBoundaryProps } from 'expo-router';
import { Crashed } from '@/components/system/Crashed';
import { Providers } from '@/components/system/Providers';
import { Routes } from '@/components/system/Routes';

export function ErrorBoundary(props: ErrorBoundaryProps) {
  return (
    <Providers>
      <Crashed {...props} />
    </Providers>
  );
}

export default function Stampfinch() {
  return (
    <Providers>
      <Routes />
    </Providers>
  );
}
