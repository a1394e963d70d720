import type { ErrorBoundaryProps } from 'expo-router';
import { Crashed } from '@/components/system/Crashed';
import { Providers } from '@/components/system/Providers';
import { Routes } from '@/components/system/Routes';

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <Providers>
      <Crashed retry={retry} />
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
