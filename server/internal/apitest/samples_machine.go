package apitest

var machineSamples = []Sample{}
