import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, FC } from 'react'

const Stack = createNativeStackNavigator()

/** The first entry of `routes` is the initial route. */
const StackNavigator: FC<{ routes: Record<string, ComponentType> }> = ({
	routes
}) => (
	<Stack.Navigator screenOptions={{ headerShown: false }}>
		{Object.entries(routes).map(([name, component]) => (
			<Stack.Screen key={name} name={name} component={component} />
		))}
	</Stack.Navigator>
)

export default StackNavigator
