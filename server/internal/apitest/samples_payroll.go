package apitest

var payrollSamples = []Sample{}
