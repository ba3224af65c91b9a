import { useRef, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AlternativeList } from '@/components/result/alternative-list';
import { CandidateSummary } from '@/components/result/candidate-summary';
import { ResultPhoto } from '@/components/result/result-photo';
import { SaveSheet } from '@/components/result/save-sheet';
import { ValuationSection } from '@/components/result/valuation-section';
import { VarietyNote } from '@/components/result/variety-note';
import { ConditionSelector } from '@/components/stamp/condition-selector';
import { StampFields } from '@/components/stamp/stamp-fields';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { DiscardChangesDialog } from '@/components/ui/discard-changes-dialog';
import { BackHeader } from '@/components/ui/headers';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { TextButton } from '@/components/ui/text-button';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useCandidateEditor } from '@/hooks/use-candidate-editor';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useSaveForm } from '@/hooks/use-save-form';
import { useValuation } from '@/hooks/use-valuation';
import { getConfidenceLevel } from '@/lib/candidates';
import type { Candidate, Identification, Scan } from '@/services/api/generated';

interface IdentifiedResultProps {
  scan: Scan;
  identification: Identification;
  /** The selected candidate of `identification`. */
  candidate: Candidate;
}

export function IdentifiedResult({
  scan,
  identification,
  candidate,
}: IdentifiedResultProps): ReactElement {
  const isOnline = useIsOnline();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const scrollToTop = (): void => scrollRef.current?.scrollTo({ y: 0 });

  const editor = useCandidateEditor(scan.id, candidate, scrollToTop);
  const discardGuard = useDiscardGuard(editor.hasUnappliedCorrections);
  const saveForm = useSaveForm(candidate, identification.suggested_condition);
  const { condition } = saveForm;
  const valuationResult = useValuation(scan.id, editor.isUpdating ? null : candidate, condition);
  const hasLowConfidence = getConfidenceLevel(candidate) === 'low';

  const editButton = editor.isEditing ? (
    <TextButton label="Cancel" onPress={() => discardGuard.confirmDiscard(editor.stopEditing)} />
  ) : (
    <TextButton
      label="Correct details"
      onPress={() => {
        editor.startEditing();
        scrollToTop();
      }}
    />
  );

  const primaryButton = editor.hasUnappliedCorrections ? (
    <Button
      label="Apply corrections"
      icon="checkmark"
      isLoading={editor.isUpdating}
      disabled={!isOnline}
      onPress={editor.applyCorrections}
    />
  ) : (
    <Button
      label="Save to collection"
      icon="add"
      disabled={!isOnline || editor.isUpdating}
      onPress={saveForm.openForm}
    />
  );

  // At low confidence the form is always open, so there is nothing to cancel until it has changes.
  const hasEditButton = !hasLowConfidence || editor.hasUnappliedCorrections;

  return (
    <Screen
      scrollRef={scrollRef}
      header={<BackHeader trailing={hasEditButton && editButton} />}
      footer={primaryButton}
    >
      {!isOnline && (
        <OfflineBanner
          message="Saving needs a connection"
          detail="This scan stays under Recent until you save it."
        />
      )}
      {hasLowConfidence && <Banner tone="warning" message="Low confidence – check details" />}
      <ResultPhoto scan={scan} />
      <CandidateSummary candidate={candidate} isBestMatch={identification.selected_index === 0} />
      {editor.isEditing && (
        <FormProvider {...editor.form}>
          <StampFields />
        </FormProvider>
      )}
      <ConditionSelector value={condition} onChange={saveForm.setCondition} />
      <ValuationSection
        scanId={scan.id}
        condition={condition}
        valuationResult={valuationResult}
        onApplyCatalogueHint={editor.applyCatalogueHint}
      />
      <AlternativeList
        candidates={identification.candidates}
        selectedCandidate={candidate}
        disabled={!isOnline || editor.isUpdating}
        onSelect={(index) => discardGuard.confirmDiscard(() => editor.selectCandidate(index))}
      />
      {candidate.variety_note ? <VarietyNote note={candidate.variety_note} /> : null}
      <SaveSheet
        scanId={scan.id}
        candidate={candidate}
        form={saveForm.form}
        valuationResult={valuationResult}
        isOpen={saveForm.isOpen}
        onClose={saveForm.closeForm}
      />
      <DiscardChangesDialog {...discardGuard} />
    </Screen>
  );
}
