import {useState} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useServices} from '@sotto/lib/services/context';

import type {CategoryFilter, Prompt} from './prompts';
import {samplePrompt} from './samplePrompt';

export interface RouletteState {
  category: CategoryFilter;
  prompt: Prompt;
  previousPrompt: Prompt | null;
  spinCount: number;
}

export function useRoulette(
  prompts: Prompt[],
): [RouletteState, (category: CategoryFilter) => void] {
  const {deviceStore} = useServices();
  const [state, setState] = useState<RouletteState>(() => ({
    category: 'all',
    prompt: samplePrompt(prompts, 'all', deviceStore),
    previousPrompt: null,
    spinCount: 0,
  }));

  function spinRoulette(category: CategoryFilter): void {
    const prompt = samplePrompt(prompts, category, deviceStore);
    setState({
      category,
      prompt,
      previousPrompt: state.prompt,
      spinCount: state.spinCount + 1,
    });
    AccessibilityInfo.announceForAccessibility(prompt.text);
  }

  return [state, spinRoulette];
}
