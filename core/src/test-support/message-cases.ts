import userInputs from '../../fixtures/user-inputs.json'

export function getMessageCases(operation: string) {
	return userInputs.message.filter(
		testCase => testCase.operation === operation
	)
}
