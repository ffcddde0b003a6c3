import {
	type RouteProp,
	useNavigation,
	useRoute
} from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'

import type { AppParamList } from '@/navigation/param-list.type'

export const useAppNavigation = (): NativeStackNavigationProp<AppParamList> =>
	useNavigation<NativeStackNavigationProp<AppParamList>>()

export const useRouteParams = <
	Name extends keyof AppParamList
>(): AppParamList[Name] =>
	useRoute<RouteProp<AppParamList, Name>>().params as AppParamList[Name]
